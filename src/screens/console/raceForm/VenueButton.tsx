import Home2 from 'iconsax-react-nativejs/dist/esm/Home2';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/buttons/Button';
import {useOrganizer} from '../../../hooks/organizers/useOrganizer';
import type {GeoPoint} from '../../../utils/greatCircle';

interface VenueButtonProps {
  organizerId: string;
  onSelect: (point: GeoPoint) => void;
}

/** Selects the position in the organizer's profile, where most of its races end. */
export function VenueButton({
  organizerId,
  onSelect,
}: VenueButtonProps): ReactNode {
  const {t} = useTranslation();
  const {data: organizer} = useOrganizer(organizerId);
  return (
    organizer && (
      <Button
        label={t('raceForm.useVenue')}
        icon={Home2}
        variant="outline"
        size="small"
        className="self-start"
        onPress={() => onSelect({lat: organizer.lat, lng: organizer.lng})}
      />
    )
  );
}
