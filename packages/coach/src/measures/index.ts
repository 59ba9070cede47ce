export * from './arms';
export * from './legs';
export * from './trunk';
export * from './travel';
