import CloudDrizzle from 'iconsax-react-nativejs/dist/esm/CloudDrizzle';
import CloudFog from 'iconsax-react-nativejs/dist/esm/CloudFog';
import CloudLightning from 'iconsax-react-nativejs/dist/esm/CloudLightning';
import Moon from 'iconsax-react-nativejs/dist/esm/Moon';
import type {IconComponent} from '../../components/icons/Icon';
import type {FlightHazard} from '../../services/api/generated';

export const HAZARD_ICONS: Record<FlightHazard, IconComponent> = {
  thunder: CloudLightning,
  precipitation: CloudDrizzle,
  fog: CloudFog,
  darkness: Moon,
};
