/** Every site lies inside the terrain image of the preview map. */
export const RELEASE_SITES = {
  anyang: {name: 'Anyang', lat: 36.1, lng: 114.39},
  bozhou: {name: '亳州', lat: 33.7, lng: 116.3},
  dingzhou: {name: 'Dingzhou', lat: 38.52, lng: 115.05},
  handan: {name: 'Handan', lat: 36.63, lng: 114.54},
  hebi: {name: 'Hebi', lat: 35.77, lng: 114.31},
  hengshui: {name: 'Hengshui', lat: 37.74, lng: 115.67},
  heze: {name: 'Heze', lat: 35.23, lng: 115.48},
  kaifeng: {name: 'Kaifeng', lat: 34.85, lng: 114.35},
  xingtai: {name: 'Xingtai', lat: 37.07, lng: 114.55},
  xinxiang: {name: 'Xinxiang', lat: 35.3, lng: 113.93},
  xuchang: {name: 'Xuchang', lat: 34.04, lng: 113.85},
  xuzhou: {name: '徐州', lat: 34.2, lng: 117.28},
  yuncheng: {name: 'Yuncheng', lat: 35.03, lng: 111.01},
  zhaoxian: {name: 'Zhaoxian', lat: 37.86, lng: 114.85},
};
