import {useState, type ReactNode} from 'react';
import {useController, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/base/AppText';
import {IconButton} from '../../../components/buttons/IconButton';
import {ChevronDownGlyph} from '../../../components/icons/glyphs';
import {Avatar} from '../../../components/media/Avatar';
import {OrganizerLogo} from '../../../components/organizers/OrganizerLogo';
import {OptionSheet} from '../../../components/sheets/OptionSheet';
import {useRequiredProfile} from '../../../hooks/account/useRequiredProfile';
import type {PostOrganizer} from '../../../services/api/generated';
import type {PostDraft} from '../../../store/postDraftStore';

interface PublisherFieldProps {
  control: Control<PostDraft>;
  organizer: PostOrganizer | null;
}

/** Shows in whose name the post appears, and lets an organizer choose. */
export function PublisherField({
  control,
  organizer,
}: PublisherFieldProps): ReactNode {
  const {t} = useTranslation();
  const profile = useRequiredProfile();
  const {field} = useController({control, name: 'isOrganizerPost'});
  const [isOpen, setIsOpen] = useState(false);
  const selectedOrganizer = field.value ? organizer : null;
  return (
    <View className="flex-row items-center gap-2.5">
      {selectedOrganizer ? (
        <OrganizerLogo
          name={selectedOrganizer.name}
          logo={selectedOrganizer.logoUrl}
          size={44}
        />
      ) : (
        <Avatar name={profile.displayName} photo={profile.avatar} />
      )}
      <View className="flex-1">
        <AppText variant="headline" numberOfLines={2}>
          {selectedOrganizer?.name ?? profile.displayName}
        </AppText>
        <AppText variant="labelSmall" color="textSecondary">
          {t('compose.audience')}
        </AppText>
      </View>
      {organizer && (
        <>
          <IconButton
            icon={ChevronDownGlyph}
            label={t('compose.postAs')}
            onPress={() => setIsOpen(true)}
          />
          <OptionSheet
            isOpen={isOpen}
            onClose={() => setIsOpen(false)}
            title={t('compose.postAs')}
            options={[
              {value: profile.id, label: profile.displayName},
              {value: organizer.id, label: organizer.name},
            ]}
            value={selectedOrganizer?.id ?? profile.id}
            onSelect={publisherId =>
              field.onChange(publisherId === organizer.id)
            }
          />
        </>
      )}
    </View>
  );
}
