export { lacksCrest } from './persistence';
