export { default as common } from './common.json';
export { default as formats } from './formats.json';
export { default as status } from './status.json';
