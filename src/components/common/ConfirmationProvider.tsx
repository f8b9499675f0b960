import { type ReactNode, useCallback, useEffect, useState } from 'react';
import { v4 as generateId } from 'uuid';

import { ConfirmationContext, type ConfirmationOptions } from '../../hooks/useConfirmation';

import { ConfirmationDialog } from './ConfirmationDialog';
import { Stack } from './Layout';

// The second tap of a double tap would otherwise confirm the next dialog before anyone reads it.
const DOUBLE_TAP_GUARD_MS = 600;

interface ConfirmationRequest {
  id: string;
  options: ConfirmationOptions;
  resolve: (isConfirmed: boolean) => void;
}

interface ConfirmationProviderProps {
  /** Hides an open dialog without answering it. */
  isHidden?: boolean;
  children: ReactNode;
}

/** Shows one dialog at a time, in the order of the requests. It fills its parent view. */
export function ConfirmationProvider({ isHidden, children }: ConfirmationProviderProps) {
  const [requests, setRequests] = useState<ConfirmationRequest[]>([]);
  const [justAnsweredId, setJustAnsweredId] = useState<string | null>(null);
  const visibleRequest = isHidden ? undefined : requests[0];

  const requestConfirmation = useCallback(
    (options: ConfirmationOptions) =>
      new Promise<boolean>(resolve => {
        const request = { id: generateId(), options, resolve };
        setRequests(queue => [...queue, request]);
      }),
    [],
  );

  useEffect(() => {
    if (justAnsweredId !== null) {
      const timer = setTimeout(() => setJustAnsweredId(null), DOUBLE_TAP_GUARD_MS);
      return () => clearTimeout(timer);
    }
  }, [justAnsweredId]);

  function answerRequest(request: ConfirmationRequest, isConfirmed: boolean) {
    setRequests(queue => queue.filter(({ id }) => id !== request.id));
    setJustAnsweredId(request.id);
    request.resolve(isConfirmed);
  }

  return (
    <ConfirmationContext value={requestConfirmation}>
      <Stack fill collapsable={false} aria-hidden={visibleRequest !== undefined}>
        {children}
      </Stack>
      {visibleRequest && (
        <ConfirmationDialog
          key={visibleRequest.id}
          options={visibleRequest.options}
          isConfirmDisabled={justAnsweredId !== null}
          onAnswer={isConfirmed => answerRequest(visibleRequest, isConfirmed)}
        />
      )}
    </ConfirmationContext>
  );
}
