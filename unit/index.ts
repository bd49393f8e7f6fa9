export * from './Hardware';
export {startUnit} from './startUnit';
