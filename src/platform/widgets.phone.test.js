import * as swiftUi from '@expo/ui/swift-ui';
import * as modifiers from '@expo/ui/swift-ui/modifiers';
import { createWidget } from 'expo-widgets';
import { runInNewContext } from 'node:vm';
import { AppRegistry, NativeModules, Platform } from 'react-native';
import widgetPlugins from '../../widgets.config.js';
import { registerWidgetTask, widgets } from './widgets.js';
import { IosWidget } from './widgets/IosWidget.js';

jest.mock('expo-widgets', () => {
  const widget = { updateSnapshot: jest.fn() };
  return { createWidget: jest.fn(() => widget) };
});
jest.mock('react-native-android-widget', () => {
  require('react-native').NativeModules.AndroidWidget = {
    getWidgetInfo: async () => [{ widgetId: 7 }],
    drawWidgetById: jest.fn(),
  };
  return jest.requireActual('react-native-android-widget');
});

const CONTENT = {
  status: 'member',
  url: 'headland://circle/jo',
  accentColor: '#7FB0FF',
  heading: 'Family',
  title: 'Jo',
  message: '',
  stats: [{ label: 'Last seen', value: '9:41 AM' }],
  footnote: 'Sat, Jan 9',
  accessibilityLabel: 'Family, Jo',
};
const CONTENT_TEXTS = ['Family', 'Jo', '9:41 AM', 'Last seen', 'Sat, Jan 9'];

const getConfiguredName = (pluginName) =>
  widgetPlugins.find(([name]) => name === pluginName)[1].widgets[0].name;

/** Evaluates the layout string with only the globals that the iOS widget extension provides. */
function evaluateIosLayout(props, environment) {
  const createNode = (type, nodeProps) => ({ type, ...nodeProps });
  const globals = {
    ...Object.fromEntries(Object.keys(swiftUi).map((name) => [name, name])),
    ...modifiers,
    _jsx: createNode,
    _jsxs: createNode,
    _jsxDEV: createNode,
    _jsxFileName: 'widget',
  };
  return runInNewContext(`(${IosWidget})`, globals)(props, environment);
}

function listIosTexts(node) {
  if (node?.type === 'Text') return [node.children];
  return [node?.children ?? []].flat().flatMap(listIosTexts);
}

const listAndroidTexts = ({ props, children }) =>
  props.text ? [props.text] : children.flatMap(listAndroidTexts);

if (Platform.OS === 'ios') {
  test('passes the content to the configured widget', async () => {
    await widgets.updateContent(CONTENT);
    expect(createWidget).toHaveBeenCalledWith(getConfiguredName('expo-widgets'), IosWidget);
    expect(createWidget.mock.results[0].value.updateSnapshot).toHaveBeenCalledWith(CONTENT);
  });

  test.each([
    ['iOS 16', { widgetFamily: 'systemSmall' }],
    ['iOS 17', { widgetFamily: 'systemMedium', widgetContentMargins: { top: 16 } }],
  ])('lays out the texts and the link on %s', (_, environment) => {
    const layout = evaluateIosLayout(CONTENT, environment);
    expect(listIosTexts(layout)).toEqual(CONTENT_TEXTS);
    expect(layout.modifiers).toContainEqual(modifiers.widgetURL(CONTENT.url));
  });

  test('lays out the placeholder', () => {
    expect(listIosTexts(evaluateIosLayout({}, {}))).toEqual(['Headland']);
  });
} else {
  const widgetName = getConfiguredName('react-native-android-widget');

  function expectDrawnContent() {
    const [{ light }, ...identity] = NativeModules.AndroidWidget.drawWidgetById.mock.lastCall;
    expect(identity).toEqual([widgetName, 7]);
    expect(listAndroidTexts(light)).toEqual(CONTENT_TEXTS);
    expect(light.props).toMatchObject({
      clickAction: 'OPEN_URI',
      clickActionData: { uri: CONTENT.url },
    });
  }

  beforeEach(() => jest.clearAllMocks());

  test('draws the content on the configured widget', async () => {
    await widgets.updateContent(CONTENT);
    expectDrawnContent();
  });

  test('draws the content from the headless task', async () => {
    const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
    registerWidgetTask({ ready: Promise.resolve(), widgets: { getContent: () => CONTENT } });

    const [, getTask] = registerTask.mock.lastCall;
    await getTask()({ widgetAction: 'WIDGET_ADDED', widgetName, widgetId: 7 });

    expectDrawnContent();
  });
}
