import {languageSchema} from '@fobless/protocol';
import {resources} from './resources';

/** Each text's full key, with the placeholders that it holds. */
const outline = (texts: object, path = ''): [string, string[]][] =>
  Object.entries(texts).flatMap(([name, text]) =>
    typeof text === 'string'
      ? [[path + name, (text.match(/{{.*?}}/g) ?? []).sort()]]
      : outline(text, `${path}${name}.`),
  );

test.each(languageSchema.options.filter(language => language !== 'en'))(
  '%s has the keys and placeholders of English',
  language => {
    expect(Object.fromEntries(outline(resources[language]))).toEqual(
      Object.fromEntries(outline(resources.en)),
    );
  },
);
