// The browser loads these screens as one chunk.
export * from '../../audit/screens/AuditLogScreen';
export * from '../../audit/screens/ConflictListScreen';
export * from './CareTableScreen';
export * from './ConditionTableScreen';
export * from './DirectoryTableScreens';
export * from './PlantTableScreen';
export * from './RentalTableScreen';
