import type {SpeciesFields} from '@frondlet/core/documents';
import type {GrowthHabit} from '../illustrations';

interface CatalogueEntry extends SpeciesFields {
  growthHabit: GrowthHabit;
}

export const SPECIES_CATALOGUE: readonly CatalogueEntry[] = [
  {
    commonName: 'Kentia palm',
    botanicalName: 'Howea forsteriana',
    growthHabit: 'palm',
    defaultDailyRate: '2.50',
    careIntervalDays: 14,
    careNotes:
      'Tolerates shade. Water when the top 5 cm are dry, and rinse the fronds to keep spider mite away.',
  },
  {
    commonName: 'Areca palm',
    botanicalName: 'Dypsis lutescens',
    growthHabit: 'palm',
    defaultDailyRate: '2.20',
    careIntervalDays: 10,
    careNotes:
      'Bright, indirect light. Keep evenly moist and away from radiators.',
  },
  {
    commonName: 'Parlour palm',
    botanicalName: 'Chamaedorea elegans',
    growthHabit: 'palm',
    defaultDailyRate: '1.10',
    careIntervalDays: 14,
    careNotes:
      'Happy in low light. Brown tips mean dry air; trim them at an angle.',
  },
  {
    commonName: 'Swiss cheese plant',
    botanicalName: 'Monstera deliciosa',
    growthHabit: 'broadLeaf',
    defaultDailyRate: '2.00',
    careIntervalDays: 14,
    careNotes:
      'Indirect light. Wipe the leaves at each visit and tuck aerial roots into the pot.',
  },
  {
    commonName: 'Giant taro',
    botanicalName: 'Alocasia macrorrhizos',
    growthHabit: 'broadLeaf',
    defaultDailyRate: '2.80',
    careIntervalDays: 7,
    careNotes:
      'Needs warmth and humidity. Never let it stand in water. The sap irritates skin, so wear gloves.',
  },
  {
    commonName: 'Velvet philodendron',
    botanicalName: 'Philodendron gloriosum',
    growthHabit: 'broadLeaf',
    defaultDailyRate: '2.40',
    careIntervalDays: 10,
    careNotes:
      'No direct sun. Keep the rhizome above the soil, and do not use leaf shine.',
  },
  {
    commonName: 'Snake plant',
    botanicalName: "Dracaena trifasciata 'Laurentii'",
    growthHabit: 'swordLeaf',
    defaultDailyRate: '0.90',
    careIntervalDays: 28,
    careNotes:
      'Let the soil dry out completely. Water around the edge, never into the rosette.',
  },
  {
    commonName: 'Zeylanica snake plant',
    botanicalName: 'Dracaena zeylanica',
    growthHabit: 'swordLeaf',
    defaultDailyRate: '0.95',
    careIntervalDays: 28,
    careNotes:
      'Suits dark corridors. Water sparingly in winter and keep above 10 °C.',
  },
  {
    commonName: 'Golden pothos',
    botanicalName: 'Epipremnum aureum',
    growthHabit: 'trailing',
    defaultDailyRate: '0.80',
    careIntervalDays: 14,
    careNotes:
      'Any light but direct sun. Cut long vines back to a node to keep it full.',
  },
  {
    commonName: 'Heartleaf philodendron',
    botanicalName: 'Philodendron hederaceum',
    growthHabit: 'trailing',
    defaultDailyRate: '0.85',
    careIntervalDays: 14,
    careNotes:
      'Water when the top third is dry. Toxic to pets, so place it out of reach.',
  },
  {
    commonName: 'Weeping fig',
    botanicalName: 'Ficus benjamina',
    growthHabit: 'tree',
    defaultDailyRate: '3.00',
    careIntervalDays: 10,
    careNotes:
      'Drops leaves after a move; tell the customer to expect it. Keep out of draughts.',
  },
  {
    commonName: 'Rubber plant',
    botanicalName: 'Ficus elastica',
    growthHabit: 'tree',
    defaultDailyRate: '2.30',
    careIntervalDays: 14,
    careNotes:
      'Bright, indirect light. Dust the leaves and give the pot a quarter turn at each visit.',
  },
  {
    commonName: 'Bay tree',
    botanicalName: 'Laurus nobilis',
    growthHabit: 'tree',
    defaultDailyRate: '3.50',
    careIntervalDays: 7,
    careNotes:
      'For entrances and cool atriums. Clip to shape in summer and check for scale.',
  },
  {
    commonName: 'Bengal fig',
    botanicalName: "Ficus benghalensis 'Audrey'",
    growthHabit: 'tree',
    defaultDailyRate: '3.80',
    careIntervalDays: 14,
    careNotes:
      'Needs a bright spot. Water thoroughly, let it drain, and feed monthly from April to September.',
  },
];
