/** Height of the chip bar at the viewfinder's top and of the readout bar at its bottom. */
export const VIEWFINDER_BAR_HEIGHT = 52
