import { useLayoutEffect, useRef } from "react";

function pressShortcutButton(event) {
  event.stopPropagation();
  if (event.repeat || event.ctrlKey || event.metaKey || event.altKey) return;
  const button = [...event.currentTarget.querySelectorAll("[aria-keyshortcuts]")].find(
    (element) => element.ariaKeyShortcuts === event.key.toUpperCase()
  );
  if (!button) return;
  event.preventDefault();
  button.click();
}

/**
 * A native modal dialog that is open while it is mounted. It focuses its `data-initial-focus`
 * element, and handles the shortcuts of its buttons.
 */
export function Modal({ onClose, ...dialogProps }) {
  const dialogRef = useRef(null);

  useLayoutEffect(() => {
    const dialog = dialogRef.current;
    const opener = document.activeElement;
    dialog.showModal();
    dialog.querySelector("[data-initial-focus]")?.focus();
    return () => {
      dialog.close();
      // The browser restores the focus to `opener`, unless an action has removed that element.
      if (!opener.isConnected) dialog.parentElement.closest("dialog, main").focus();
    };
  }, []);

  function handleCancel(event) {
    event.preventDefault();
    event.stopPropagation();
    onClose();
  }

  return (
    <dialog
      ref={dialogRef}
      onCancel={handleCancel}
      onKeyDown={pressShortcutButton}
      {...dialogProps}
    />
  );
}
