import { defineSection } from '../defineSection';

export const map = defineSection({
  en: {
    title: 'Map',
    noTiles: 'The map picture did not load. Markers still work.',
    you: 'You · {{distance}}',
    route: 'Route',
    routeTitle: 'Open the route in',
    app: {
      amap: 'AMap',
      baidu: 'Baidu Maps',
      system: 'The phone’s map',
    },
    appMissing: '{{app}} is not installed on this phone.',
    setPin: 'Set pin',
    movePin: 'Move pin',
    pickHint: 'Tap the farm, or drag the pin',
    useMyLocation: 'Use my location',
    noPosition: 'Your position was not found. Tap the map instead.',
    confirmPin: 'Confirm pin',
  },
  zh: {
    title: '地图',
    noTiles: '地图底图未加载，标记仍可使用。',
    you: '您 · {{distance}}',
    route: '导航',
    routeTitle: '选择导航应用',
    app: {
      amap: '高德地图',
      baidu: '百度地图',
      system: '系统地图',
    },
    appMissing: '本机未安装{{app}}。',
    setPin: '标记位置',
    movePin: '调整位置',
    pickHint: '点按养殖场位置，或拖动标记',
    useMyLocation: '使用我的位置',
    noPosition: '未能获取您的位置，请在地图上点按。',
    confirmPin: '确认位置',
  },
});
