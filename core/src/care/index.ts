export * from './deliveryAddress.rules';
