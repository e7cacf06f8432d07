export function PropertyList({ children }) {
  return <dl className="properties">{children}</dl>;
}

/** A labelled value. It renders nothing if the value is empty. */
export function Property({ label, isFullWidth = false, children }) {
  if (!children) return null;
  return (
    <div data-full-width={isFullWidth}>
      <dt className="caption">{label}</dt>
      <dd>{children}</dd>
    </div>
  );
}
