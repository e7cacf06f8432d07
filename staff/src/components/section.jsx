export function Section({ title, children }) {
  return (
    <section className="card section" aria-label={title}>
      <h3>{title}</h3>
      {children}
    </section>
  );
}
