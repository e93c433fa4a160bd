paywall-locked: This gate is for grown-ups. You can still visit your stickers and your buddy.
paywall-unlocked: The gate is open! Time to brush!
