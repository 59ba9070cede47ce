import { createServices, start } from './src';

start(createServices());
