// Kept out of the contract's main entry, so that the app starts without running Joi.
export * from './account';
export * from './areas';
export * from './campaigns';
export * from './coupons';
export * from './decisions';
export * from './discovery';
export * from './donations';
export * from './favorites';
export * from './fields';
export * from './money';
export * from './paging';
export * from './places';
export * from './pledges';
export * from './profiles';
export * from './sponsorships';
export * from './time';
export * from './video';
