/** `message` is user-facing and names the cause. */
export type Result<Value = void> =
  | {ok: true; value: Value}
  | {ok: false; message: string};

export type Unsubscribe = () => void;
