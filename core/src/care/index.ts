export * from './careDue.rules';
export * from './deliveryAddress.rules';
