interface Mutation<Request> {
  isError: boolean;
  mutateAsync: (request: Request) => Promise<unknown>;
}

/** A repeated create returns what the unconfirmed attempt stored, so a retry also sends an update. */
export async function createRecord<Request>(
  request: Request,
  createMutation: Mutation<NoInfer<Request>>,
  updateMutation: Mutation<NoInfer<Request>>,
): Promise<void> {
  const isRetry = createMutation.isError;
  await createMutation.mutateAsync(request);
  if (isRetry) {
    await updateMutation.mutateAsync(request);
  }
}
