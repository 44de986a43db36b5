// A longer title takes four lines on a card of a 320-point screen.
const MAX_TITLE_LENGTH = 32;

/** A post has no title of its own, so it is named after its services. */
export const formatPostTitle = ({ services }, t) => {
  const [first, second] = services.map((service) =>
    service === 'other' ? t('posts.title.otherWork') : t(`services.${service}`),
  );
  if (services.length === 1) return first;

  const fullTitle = t('posts.title.two', { first, second: second.toLowerCase() });
  if (services.length === 2 && fullTitle.length <= MAX_TITLE_LENGTH) return fullTitle;
  return t('posts.title.several', { first, otherCount: services.length - 1 });
};
