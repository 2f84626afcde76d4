/** TextInput props that make the return key move to the field `nextFieldName`, if there is one. */
export const buildReturnKeyProps = (form, nextFieldName) =>
  nextFieldName && {
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.setFocus(nextFieldName),
  };
