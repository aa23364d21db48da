import { useState } from 'react';

import { useAccountErrorMessage } from '../../hooks/useAccountAction';
import { useAction } from '../../hooks/useAction';
import { Button } from '../Button';
import { TextField } from '../TextField';

/**
 * One field and its submit button. Every failure appears below the field, and
 * the text stays. Other props go to `TextField`.
 *
 * @param {object} props
 * @param {(text: string) => string | null} props.parseText null is invalid
 * @param {(value: string) => Promise<void>} props.onSubmit
 * @param {string} props.invalidMessage
 * @param {string} props.submitLabel
 * @param {string} [props.initialText]
 * @param {boolean} [props.submitsWhenValid] submits without a press
 */
export function SingleFieldForm({
  parseText,
  onSubmit,
  invalidMessage,
  submitLabel,
  initialText = '',
  submitsWhenValid = false,
  ...fieldProps
}) {
  const getErrorMessage = useAccountErrorMessage();
  const [text, setText] = useState(initialText);
  const [errorMessage, setErrorMessage] = useState(null);
  const submission = useAction(onSubmit, {
    onError: error =>
      setErrorMessage(
        error.code === 'invalid_request'
          ? invalidMessage
          : getErrorMessage(error)
      ),
  });

  function submitText(submittedText) {
    const value = parseText(submittedText);
    setErrorMessage(value === null ? invalidMessage : null);
    if (value !== null && !submission.isPending) submission.mutate(value);
  }

  function changeText(newText) {
    setText(newText);
    setErrorMessage(null);
    if (submitsWhenValid && parseText(newText) !== null) submitText(newText);
  }

  return (
    <>
      <TextField
        value={text}
        error={errorMessage}
        autoCorrect={false}
        enterKeyHint='done'
        onChangeText={changeText}
        onSubmitEditing={() => submitText(text)}
        {...fieldProps}
      />
      <Button
        label={submitLabel}
        isLoading={submission.isPending}
        onPress={() => submitText(text)}
      />
    </>
  );
}
