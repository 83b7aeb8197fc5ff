import { useRef } from 'react';

import { spacing } from '../../styles/theme.js';

/** Keeps the focused input of a ScrollView visible when the keyboard resizes that view. */
export function useFieldFocus() {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const inputsRef = useRef({});

  function revealInput(input) {
    input?.measureLayout(contentRef.current, (_, top) =>
      scrollViewRef.current?.scrollTo({ y: Math.max(0, top - spacing.lg) })
    );
  }

  return {
    scrollViewRef,
    contentRef,
    registerInput: (field) => (input) => {
      inputsRef.current[field] = input;
    },
    revealFocusedInput: () =>
      revealInput(Object.values(inputsRef.current).find((input) => input?.isFocused())),
    focusField(field) {
      inputsRef.current[field].focus();
      revealInput(inputsRef.current[field]);
    },
  };
}
