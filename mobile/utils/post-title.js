/** A post has no title of its own, so it is named after its services. */
export const formatPostTitle = ({ services }, t) => {
  const [first, second] = services.map((service) =>
    service === 'other' ? t('posts.title.otherWork') : t(`services.${service}`),
  );
  if (services.length === 1) return first;
  if (services.length === 2) return t('posts.title.two', { first, second: second.toLowerCase() });
  return t('posts.title.several', { first, otherCount: services.length - 1 });
};
