import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

/** Draws Paper's icons. Words or a label accompany every icon, so screen readers skip it. */
const DecorativeIcon = ({ name, color, size }) => (
  <MaterialCommunityIcons aria-hidden selectable={false} name={name} color={color} size={size} />
);

export default DecorativeIcon;
