export { read, utils, write } from 'xlsx';
