import am from '../../mobile/locales/am.json';
import en from '../../mobile/locales/en.json';
import om from '../../mobile/locales/om.json';
import ti from '../../mobile/locales/ti.json';

const TRANSLATIONS = { am, om, ti };
// The app's name, and the label that is printed on the ID card.
const NEUTRAL_WORDS = ['wabi', 'fin'];

// Shorter runs of letters are initials and abbreviations.
const splitLatinWords = (text) => text.toLowerCase().match(/[a-z][a-z']{2,}/g) ?? [];

const listTranslatedWords = (node) =>
  typeof node === 'string'
    ? splitLatinWords(node.replace(/{{.*?}}|<.*?>/g, ' '))
    : Object.values(node).flatMap(listTranslatedWords);

const readPageText = (page) =>
  page.evaluate(() => {
    const attributeValues = ['aria-label', 'placeholder', 'alt'].flatMap((name) =>
      [...document.querySelectorAll(`[${name}]`)]
        .filter((element) => element.checkVisibility())
        .map((element) => element.getAttribute(name)),
    );
    return [document.body.innerText, ...attributeValues].join('\n');
  });

/**
 * Returns the words in Latin letters on `page`, accessible names included, that occur in the
 * English translation or are missing from that of `language`. Words of `userText` are exempt.
 */
export const findEnglishWords = async (page, { language, userText }) => {
  const englishWords = new Set(listTranslatedWords(en));
  const translatedWords = new Set(listTranslatedWords(TRANSLATIONS[language]));
  // Afaan Oromoo spells some towns as English does.
  const areaWords = listTranslatedWords(TRANSLATIONS[language].areas);
  const exemptWords = new Set([...NEUTRAL_WORDS, ...areaWords, ...splitLatinWords(userText)]);

  return [...new Set(splitLatinWords(await readPageText(page)))].filter(
    (word) => !exemptWords.has(word) && (englishWords.has(word) || !translatedWords.has(word)),
  );
};
