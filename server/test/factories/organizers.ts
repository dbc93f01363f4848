export function createOrganizerInput(fields = {}) {
  return {
    name: 'Cangzhou Flyers',
    type: 'club',
    province: 'Hebei',
    city: 'Cangzhou',
    addressText: '8 Yunhe Road',
    lat: 38.3,
    lng: 116.84,
    ...fields,
  };
}
