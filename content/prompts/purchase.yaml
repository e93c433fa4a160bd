paywall-locked: Only a grown-up can open this gate. You can still visit your stickers and your buddy.
paywall-unlocked: The gate is open! Time to brush!
