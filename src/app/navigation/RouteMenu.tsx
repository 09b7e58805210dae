import type {ReactNode} from 'react';
import {MenuGroup, MenuRow} from '../../shared/components';
import {useMenuItems, type MenuRouteName} from './useMenuItems';

interface RouteMenuProps {
  title?: string;
  routeNames: readonly MenuRouteName[];
  onNavigate?: () => void;
  /** Further rows, after the routes. */
  children?: ReactNode;
}

/** A menu group of links. It is omitted when the user's role may open none of them. */
export function RouteMenu({
  title,
  routeNames,
  onNavigate,
  children,
}: RouteMenuProps): ReactNode {
  const items = useMenuItems(routeNames);
  if (items.length === 0 && !children) {
    return null;
  }
  return (
    <MenuGroup title={title}>
      {items.map(item => (
        <MenuRow key={item.link.name} {...item} onPress={onNavigate} />
      ))}
      {children}
    </MenuGroup>
  );
}
