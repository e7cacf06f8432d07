import { LoaderCircle } from "lucide-react";

/**
 * A disabled or busy button stays focusable, so that keyboard users keep their position.
 *
 * @param {object} props
 * @param {"primary" | "secondary" | "danger" | "plain"} [props.variant]
 * @param {string} [props.shortcut] An upper-case letter that presses the button inside a `Modal`.
 */
export function Button({
  variant = "secondary",
  icon: Icon,
  shortcut,
  isBusy = false,
  isDisabled = false,
  onClick,
  children,
  ...buttonProps
}) {
  function handleClick(event) {
    // The second click of a double click could act on the record that replaced the first one.
    if (isBusy || isDisabled || event.detail > 1) event.preventDefault();
    else onClick?.();
  }

  return (
    <button
      type="button"
      className={`button button-${variant}`}
      aria-disabled={isBusy || isDisabled}
      aria-keyshortcuts={shortcut}
      onClick={handleClick}
      {...buttonProps}
    >
      {isBusy ? <LoaderCircle className="spinner" /> : Icon && <Icon />}
      {children}
      {shortcut && <kbd aria-hidden>{shortcut}</kbd>}
    </button>
  );
}

export function IconButton({ icon: Icon, label, ...buttonProps }) {
  return (
    <button type="button" className="icon-button" aria-label={label} title={label} {...buttonProps}>
      <Icon />
    </button>
  );
}
