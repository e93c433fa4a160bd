# Respellings that replace the spoken form of a catalog name.
cosmetic-bow-tie: Bowtie!
