import { useId } from "react";

/** A labelled input or textarea. An `error` replaces the `hint` below it. */
export function Field({ as: Control = "input", label, hint, error, onChange, ...controlProps }) {
  const controlId = useId();
  const messageId = useId();
  return (
    <div className="field">
      <label htmlFor={controlId}>{label}</label>
      <Control
        id={controlId}
        aria-describedby={messageId}
        aria-invalid={Boolean(error)}
        onChange={(event) => onChange(event.target.value)}
        {...controlProps}
      />
      <p id={messageId} className="caption">
        {error ? (
          <span className="field-error" role="alert">
            {error}
          </span>
        ) : (
          hint
        )}
      </p>
    </div>
  );
}
