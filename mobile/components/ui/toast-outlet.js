import { createContext, useContext, useId, useLayoutEffect } from 'react';

// With the default value, an outlet outside ToastHost renders nothing.
export const ToastOutletContext = createContext({ registerOutlet: () => undefined });

/** Renders the toast of ToastHost while no other outlet has mounted after this one. */
const ToastOutlet = () => {
  const { registerOutlet, topOutletId, toastElement } = useContext(ToastOutletContext);
  const outletId = useId();

  // A passive effect would leave a frame without the toast after this outlet unmounts.
  useLayoutEffect(() => registerOutlet(outletId), [outletId, registerOutlet]);

  return outletId === topOutletId ? toastElement : null;
};

export default ToastOutlet;
