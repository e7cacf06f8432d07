import { Avatar } from "@/components/avatar";
import { useRegionFormats } from "@/components/use-region-formats";
import { formatName } from "@/i18n/formats";

export function Person({ user, detail }) {
  return (
    <span className="media">
      <Avatar photoUrl={user.photoUrl} />
      <span className="lines">
        <strong>{formatName(user)}</strong>
        <span className="caption">{detail}</span>
      </span>
    </span>
  );
}

export function PhoneLink({ phone }) {
  const { formatPhone } = useRegionFormats();
  return phone && <a href={`tel:${phone}`}>{formatPhone(phone)}</a>;
}
