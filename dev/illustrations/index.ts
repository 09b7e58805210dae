export {GROWTH_HABITS, type GrowthHabit} from './foliage';
export {renderPlantSvg, type PlantIllustration} from './plant';
export {POT_STYLES, type PotStyle} from './pots';
export {createSignaturePath, renderSignatureSvg} from './signature';
