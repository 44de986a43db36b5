import { createContext, useContext, useEffect, useRef } from 'react';

import Card from '../ui/card';

/** Maps each field name to the view of its section, for scrolling to an error. */
export const SectionViewsContext = createContext(null);

const FormSection = ({ fieldNames, ...cardProps }) => {
  const sectionViews = useContext(SectionViewsContext);
  const viewRef = useRef(null);

  useEffect(() => {
    fieldNames.forEach((name) => sectionViews.set(name, viewRef.current));
    return () => fieldNames.forEach((name) => sectionViews.delete(name));
  }, [fieldNames, sectionViews]);

  return <Card ref={viewRef} {...cardProps} />;
};

export default FormSection;
