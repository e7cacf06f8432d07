import Star from "lucide-react-native/icons/star";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/card";
import { ChatButton } from "@/components/chat-button";
import { useOtherParty } from "@/components/job/use-other-party";
import { ListRow } from "@/components/list/list-row";
import { PersonSummary } from "@/components/person/person-summary";
import { VehicleSummary } from "@/components/person/vehicle-summary";

/** The other party with their chat, their vehicle and the rating that the user gave them. */
export function OtherPartyCard({ job }) {
  const { t } = useTranslation("history");
  const person = useOtherParty(job);
  const { myRating } = job;

  return (
    <Card>
      <PersonSummary
        person={person}
        trailing={<ChatButton threadId={job.threadId} name={person.firstName} />}
      />
      {job.role === "customer" && job.vehicle && <VehicleSummary vehicle={job.vehicle} />}
      {myRating && (
        <ListRow
          icon={Star}
          tone="warning"
          title={t("myRating", { count: myRating.stars })}
          subtitle={myRating.comment}
        />
      )}
    </Card>
  );
}
