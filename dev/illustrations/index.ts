export type {GrowthHabit} from './foliage';
export {renderPlantSvg, type PlantIllustration} from './plant';
export {POT_STYLES} from './pots';
export {createSignaturePath, renderSignatureSvg} from './signature';
