import { type ReactNode, useCallback, useState } from 'react';
import { v4 as generateId } from 'uuid';

import { ConfirmationContext, type ConfirmationOptions } from '../../hooks/useConfirmation';

import { ConfirmationDialog } from './ConfirmationDialog';
import { Stack } from './Layout';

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
  const visibleRequest = isHidden ? undefined : requests[0];

  const requestConfirmation = useCallback(
    (options: ConfirmationOptions) =>
      new Promise<boolean>(resolve => {
        const request = { id: generateId(), options, resolve };
        setRequests(queue => [...queue, request]);
      }),
    [],
  );

  function answerRequest(request: ConfirmationRequest, isConfirmed: boolean) {
    setRequests(queue => queue.filter(({ id }) => id !== request.id));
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
          onAnswer={isConfirmed => answerRequest(visibleRequest, isConfirmed)}
        />
      )}
    </ConfirmationContext>
  );
}
