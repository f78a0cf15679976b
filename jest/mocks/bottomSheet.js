// The library's own mock has no portal, so it hides a missing context.
import {
  createContext,
  Fragment,
  use,
  useEffect,
  useId,
  useImperativeHandle,
  useState,
} from 'react';

export {
  ScrollView as BottomSheetScrollView,
  TextInput as BottomSheetTextInput,
} from 'react-native';

const PortalContext = createContext(null);

export function BottomSheetModalProvider({ children }) {
  const [contentById, setContentById] = useState({});
  return (
    <PortalContext value={setContentById}>
      {children}
      {Object.entries(contentById).map(([id, content]) => (
        <Fragment key={id}>{content}</Fragment>
      ))}
    </PortalContext>
  );
}

/** Without a provider, it renders `children` in place. */
export function BottomSheetModal({ ref, children }) {
  const id = useId();
  const setContentById = use(PortalContext);

  useImperativeHandle(ref, () => ({ present() {}, dismiss() {} }));

  useEffect(() => {
    const setContent = (content) => setContentById?.((others) => ({ ...others, [id]: content }));
    setContent(children);
    return () => setContent(null);
  }, [id, children, setContentById]);

  return setContentById ? null : children;
}
