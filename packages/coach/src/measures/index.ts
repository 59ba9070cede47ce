export * from './arms';
export * from './legs';
export * from './trunk';
export * from './travel';
export * from './single-limb';
export * from './spans';
