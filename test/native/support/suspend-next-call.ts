type AsyncMethod = (...parameters: any[]) => Promise<unknown>;

/** Suspends the next call of `target[methodName]` until the returned function is called. */
export function suspendNextCall<Name extends string>(
  target: Record<NoInfer<Name>, AsyncMethod>,
  methodName: Name,
) {
  const originalMethod = target[methodName];
  let resumeCall!: () => void;
  const resumption = new Promise<void>((resolve) => (resumeCall = resolve));
  target[methodName] = async (...parameters) => {
    target[methodName] = originalMethod;
    await resumption;
    return originalMethod(...parameters);
  };
  return resumeCall;
}
