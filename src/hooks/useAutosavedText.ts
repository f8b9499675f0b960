import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';

const SAVE_DELAY_MS = 700;

/** Returns input props that save after a pause in typing, and on blur, unmount or leaving the app. */
export function useAutosavedText(savedText: string, onSave: (text: string) => void) {
  // While the user edits, `text` is shown even if another device changes the saved text.
  const [draft, setDraft] = useState<{ text: string; isSaved: boolean } | null>(null);

  function saveDraft() {
    if (draft && !draft.isSaved) {
      onSave(draft.text);
      setDraft({ ...draft, isSaved: true });
    }
  }
  const saveLatestDraft = useEffectEvent(saveDraft);

  useEffect(() => {
    const timer = setTimeout(() => saveLatestDraft(), SAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [draft]);

  useEffect(() => {
    const listener = AppState.addEventListener('change', () => saveLatestDraft());
    return () => {
      listener.remove();
      saveLatestDraft();
    };
  }, []);

  return {
    value: draft?.text ?? savedText,
    onChangeText: (text: string) => setDraft({ text, isSaved: false }),
    onBlur() {
      saveDraft();
      setDraft(null);
    },
  };
}
