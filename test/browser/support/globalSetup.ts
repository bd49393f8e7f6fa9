export {default} from '../../support/requireDatabase';
