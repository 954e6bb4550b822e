import { useRef, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

/** Submits once at a time, whether by the button or by Enter, and keeps the failure to show it. */
export function useSubmit<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  send: (values: Output) => Promise<unknown>,
) {
  const [error, setError] = useState<unknown>(null);
  const sending = useRef(false);

  async function submit() {
    if (sending.current) return;
    sending.current = true;
    setError(null);
    await form.handleSubmit(send)().catch(setError);
    sending.current = false;
  }

  return { submit, error, setError };
}
