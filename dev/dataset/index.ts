export {DATASET_SIZES, type DatasetSizeName} from './dataset.types';
export {generateDataset} from './generateDataset';
export * from './loadDataset';
export * from './storeImages';
