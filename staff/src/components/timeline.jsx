import { Timestamp } from "@/components/timestamp";

export function Timeline({ children }) {
  return <ol className="timeline">{children}</ol>;
}

export function TimelineEntry({ title, timestamp, author, note }) {
  return (
    <li>
      <div className="timeline-heading">
        <strong>{title}</strong>
        <Timestamp value={timestamp} />
      </div>
      {author && <p className="caption">{author}</p>}
      {note && <p className="user-text">{note}</p>}
    </li>
  );
}
