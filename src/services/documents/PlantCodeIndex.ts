import type {Plant} from '@frondlet/core/documents';
import {normalizePlantCode} from '@frondlet/core/text';

/** Finds plants by code. It follows a changing map lazily, and normalises only the changed codes. */
export class PlantCodeIndex {
  private plants: ReadonlyMap<string, Plant> = new Map();
  private readonly plantIdsByCode = new Map<string, string>();

  findPlant(
    plants: ReadonlyMap<string, Plant>,
    normalizedCode: string,
  ): Plant | undefined {
    if (plants !== this.plants) {
      plants.forEach(({id, code}) => {
        if (this.plants.get(id)?.code !== code) {
          this.plantIdsByCode.set(normalizePlantCode(code), id);
        }
      });
      this.plants = plants;
    }
    const plant = plants.get(this.plantIdsByCode.get(normalizedCode) ?? '');
    return plant && normalizePlantCode(plant.code) === normalizedCode
      ? plant
      : undefined;
  }
}
