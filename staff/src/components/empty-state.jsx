export function EmptyState({ icon: Icon, tone = "accent", title, message, children }) {
  return (
    <div className="empty-state" role={tone === "error" ? "alert" : "status"}>
      <span className="icon-circle" data-tone={tone}>
        <Icon />
      </span>
      <h2>{title}</h2>
      <p className="muted">{message}</p>
      {children}
    </div>
  );
}
