quadrant-upper-left: Top left!
quadrant-upper-right: Top right!
quadrant-lower-left: Bottom left!
quadrant-lower-right: Bottom right!
