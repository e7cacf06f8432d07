import { useTranslation } from "react-i18next";

import { useJobMessages } from "@/api/jobs";
import { EnlargeImageButton } from "@/components/enlarge-image-button";
import { getParty } from "@/components/job/parties";
import { NextPageButton } from "@/components/next-page-button";
import { QueryState } from "@/components/query-state";
import { Timestamp } from "@/components/timestamp";
import { formatName } from "@/i18n/formats";

export function JobChat({ job }) {
  const { t } = useTranslation();
  const messagesQuery = useJobMessages(job.id);
  return (
    <QueryState query={messagesQuery}>
      {(messages) =>
        messages.length === 0 ? (
          <p className="muted">{t("chat.empty")}</p>
        ) : (
          <>
            <NextPageButton query={messagesQuery} label={t("chat.showEarlier")} />
            <ol className="messages">
              {messages.toReversed().map((message) => (
                <Message
                  key={message.id}
                  message={message}
                  sender={getParty(job, message.senderId)}
                />
              ))}
            </ol>
          </>
        )
      }
    </QueryState>
  );
}

function Message({ message, sender }) {
  const { t } = useTranslation();
  const name = formatName(sender.user);
  return (
    <li className="message" data-sender={sender.role}>
      <strong className="caption">{name}</strong>
      {message.imageUrl && (
        <EnlargeImageButton url={message.imageUrl} label={t("chat.photo", { name })} hasThumbnail />
      )}
      {message.text && <p className="user-text">{message.text}</p>}
      <Timestamp value={message.sentAt} />
    </li>
  );
}
