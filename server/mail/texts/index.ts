import type {Language} from '@fobless/protocol';
import {en, type Texts} from './en';
import {es} from './es';

export const TEXTS: Record<Language, Texts> = {en, es};
