import { createContext, useContext, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';

const TRANSITION_MS = 20;

/** Stands for the root view controller. Set `presented` to cover it with a system sheet. */
export const rootController = { presented: null };

const ControllerContext = createContext(rootController);

/**
 * Replaces React Native's `Modal` with UIKit's rules: a controller presents one modal at a time
 * and silently refuses another, and a modal stays while it presents one of its own.
 */
export default function TestModal({ visible, onShow, onDismiss, children, ...props }) {
  const presenter = useContext(ControllerContext);
  const [controller] = useState(() => ({ presented: null }));
  const [isPresented, setIsPresented] = useState(false);
  const callbacksRef = useRef(null);
  callbacksRef.current = { onShow, onDismiss };

  useEffect(() => {
    if (presenter.presented) return undefined;
    presenter.presented = controller;
    setIsPresented(true);
    callbacksRef.current.onShow?.();
    return () => {
      if (presenter.presented === controller) presenter.presented = null;
    };
  }, [presenter, controller]);

  useEffect(() => {
    if (visible || !isPresented) return undefined;
    if (controller.presented) throw new Error('A modal was dismissed before the one it presents.');
    const timer = setTimeout(() => {
      presenter.presented = null;
      setIsPresented(false);
      callbacksRef.current.onDismiss?.();
    }, TRANSITION_MS);
    return () => clearTimeout(timer);
  }, [visible, isPresented, presenter, controller]);

  return (
    <ControllerContext value={controller}>
      <View {...props} aria-hidden={!isPresented}>
        {children}
      </View>
    </ControllerContext>
  );
}
