import { CommonActions, type NavigationContainerRef } from '@react-navigation/native';
import { act, configure, render, screen } from '@testing-library/react-native';

import { App } from '@/App';
import type { Device } from '@/device/types';
import type { RootStackParamList } from '@/types/navigation';

import { PlainMarkerMapView } from '../../stand-ins/device/PlainMarkerMapView';
import type { TestPhone } from '../phone';
import { registerStyles } from './registerStyles';

type RenderedNode = string | { type: string; children: RenderedNode[] | null };

configure({ asyncUtilTimeout: 10_000 });

/** Renders the real App on phone's services. */
export async function mountApp(phone: TestPhone, adapters: Partial<Device> = {}): Promise<void> {
  registerStyles();
  const device = { ...phone.services.device, MapView: PlainMarkerMapView, ...adapters };
  render(<App services={{ ...phone.services, device }} />);
  await screen.findAllByRole('button');
}

/** Opens a route of the root stack, as a press on another screen would. */
export async function openRoute<Name extends keyof RootStackParamList>(
  name: Name,
  params?: RootStackParamList[Name],
): Promise<void> {
  const [homeScreen] = screen.UNSAFE_root.findAll(({ props }) => props.route?.name === 'Home' && props.navigation);
  const navigation: Pick<NavigationContainerRef<RootStackParamList>, 'dispatch'> = homeScreen?.props.navigation;
  await act(async () => navigation.dispatch(CommonActions.navigate(name, params)));
}

/** Returns the rendered strings that a phone would refuse. The test renderer accepts them. */
export function listStringsOutsideText(): string[] {
  const listStrings = (node: RenderedNode): string[] => {
    if (typeof node === 'string') return [node];
    return node.type === 'Text' ? [] : (node.children ?? []).flatMap(listStrings);
  };
  return [screen.toJSON() ?? []].flat().flatMap(listStrings);
}
